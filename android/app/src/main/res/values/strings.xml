<resources>
    <string name="app_name">Noonish</string>
</resources>
