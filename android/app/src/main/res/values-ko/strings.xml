<resources>
    <string name="app_name">나루</string>
</resources>
