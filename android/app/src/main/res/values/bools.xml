<resources>
    <bool name="is_light_theme">true</bool>
    <bool name="is_tablet">false</bool>
</resources>
