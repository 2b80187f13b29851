<!-- Android 11 and older. data_extraction_rules.xml gives the reasons. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
