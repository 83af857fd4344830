<resources>
    <string name="app_name">Kelpie</string>
</resources>
