<resources>
    <string name="app_name">TagTally</string>
</resources>
