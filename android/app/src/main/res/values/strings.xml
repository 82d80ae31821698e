<resources>
    <string name="app_name">PumpSetu</string>
</resources>
