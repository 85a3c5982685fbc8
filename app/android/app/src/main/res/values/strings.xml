<resources>
    <string name="app_name">Vendor Wallet</string>
</resources>
