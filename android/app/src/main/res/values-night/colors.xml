<resources>
    <color name="app_accent">#FF7A50</color>
    <color name="app_background">#17110E</color>
</resources>
