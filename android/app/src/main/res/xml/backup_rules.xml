<?xml version="1.0" encoding="utf-8"?>
<!-- The equivalent of data_extraction_rules.xml up to Android 11. -->
<full-backup-content>
    <include domain="file" path="snapshots/" />
</full-backup-content>
