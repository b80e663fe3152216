<p>
  <strong>حذف الحساب لا يلغي الاشتراك.</strong> لإيقاف الدفع، ألغِ الاشتراك من إعدادات
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> أو
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>
