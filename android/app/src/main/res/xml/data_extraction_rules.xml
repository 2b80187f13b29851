<!-- Shared preferences stay out: their tokens open only with this phone's keystore. -->
<data-extraction-rules>
    <!-- Past 25 MB Android backs up nothing, so imported files would crowd out the notes. -->
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="files" />
    </device-transfer>
</data-extraction-rules>
