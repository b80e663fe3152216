<p>
  <strong>Deleting an account doesn’t cancel a subscription.</strong> To stop paying, cancel it in your
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a> settings.
</p>
