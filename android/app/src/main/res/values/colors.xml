<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#000000</color>
    <color name="ic_launcher_background">#0B0E11</color>
</resources>
