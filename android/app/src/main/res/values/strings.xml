<resources>
    <string name="app_name">Feedback Organizer</string>
</resources>
