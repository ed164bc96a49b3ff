<resources>
    <color name="app_background">#0B0E11</color>
    <color name="app_primary">#EAECEF</color>
</resources>
