<resources>
    <string name="app_name">Mennyi</string>
</resources>
