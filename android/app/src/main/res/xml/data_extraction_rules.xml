<!--
  From Android 12, allowBackup="false" does not stop a transfer to a new phone. The snapshot is downloaded again,
  and the session cannot be decrypted without this phone's Keystore.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
