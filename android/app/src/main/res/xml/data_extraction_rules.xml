<?xml version="1.0" encoding="utf-8"?>
<!-- Cloud backup stops altogether past 25 MB, so photos travel only from phone to phone. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="snapshots/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="snapshots/" />
        <include domain="file" path="photos/" />
    </device-transfer>
</data-extraction-rules>
