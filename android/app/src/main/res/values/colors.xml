<resources>
    <color name="app_accent">#CC3A14</color>
    <color name="app_background">#FAF5EE</color>
    <color name="ic_launcher_background">#CC3A14</color>
</resources>
