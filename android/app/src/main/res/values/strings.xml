<resources>
    <string name="app_name">Naru</string>
</resources>
