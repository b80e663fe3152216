{% extends "en/layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>These terms apply to the BurjLens app and this site, which {{ settings.operator_name }} provides. By using them you accept the terms.</p>
<h2>Prices are estimates</h2>
<p>Every rent, price, yield and cost is an estimate from land-registry sales and rent contracts. Use it to compare and shortlist, then check with a licensed agent. It is not a valuation, an offer or financial advice, and it can be incomplete or out of date.</p>
<h2>Plans</h2>
<ul>
  <li><strong>Free:</strong> prices on the camera, map and search, 5 full building pages a day, and 3 saved buildings.</li>
  <li><strong>Pro</strong> (monthly or yearly): unlimited building pages and 20 saved buildings.</li>
  <li><strong>Investor</strong> (monthly): all of Pro and an unlimited watchlist.</li>
</ul>
<h2>Subscriptions</h2>
<ul>
  <li>The App Store or Google Play charges the price that it shows before you confirm.</li>
  <li>A subscription renews automatically for the same period unless you cancel it at least 24 hours before the period ends.</li>
  <li>You cancel in your store’s settings, and keep the plan until the paid period ends. Deleting the app or your account does not cancel it.</li>
  <li>The store handles refunds under its own rules.</li>
  <li>When a plan ends, your saved buildings stay. You can save more once you are under the new limit.</li>
</ul>
<h2>Your account</h2>
<p>An account is optional. Keep your sign-in codes to yourself. You can delete the account at any time, in the app or <a href="/delete-account?lang=en">on this site</a>.</p>
<h2>Fair and safe use</h2>
<p>Don’t disrupt the service or try to reach other people’s accounts. Watch your surroundings when you use the camera view, and never use it while driving.</p>
<h2>Data and other services</h2>
<p>Building outlines are © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a>, under the Open Database License. The app credits its price sources under Profile. Listings portals and Google Maps have their own terms.</p>
<h2>Liability and changes</h2>
<p>The service is provided as it is. As far as the law allows, we are not liable for decisions that rely on an estimate. Your rights as a consumer are not affected. Changes to these terms are published on this page.</p>
{% include "en/contact.html" %}
{% endblock %}
