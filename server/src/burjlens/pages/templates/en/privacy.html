{% extends "en/layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>{{ settings.operator_name }} is responsible for the data described here. BurjLens works without an account, shows no ads, has no analytics or tracking, and doesn’t sell your data.</p>
<h2>What stays on your phone</h2>
<p>The camera picture, your exact location, the compass, your searches and your settings are used on the phone only. The camera records nothing.</p>
<h2>What we receive</h2>
<ul>
  <li><strong>Requests.</strong> Our server sees your IP address when the app downloads prices, a building’s price history, or the building outlines for a map square of about 1 km near you. We keep no record of who asked for which.</li>
  <li><strong>Your account,</strong> if you sign in: your email address, the identifier that Apple or Google gives us, when the account was created, and the buildings that you saved with their dates. For Apple we also keep a token, so that we can end the connection when you delete the account.</li>
  <li><strong>Purchases,</strong> if you are signed in: the store’s proof of purchase, the plan and its expiry date, so that the plan works on your other devices. We never see your payment details.</li>
  <li><strong>Abuse protection.</strong> To limit sign-in attempts we keep a keyed hash of your IP address and email address for about an hour.</li>
</ul>
<h2>Other companies</h2>
<ul>
  <li><strong>Firebase Crashlytics (Google)</strong> receives crash reports: the error, the phone model, the system and app versions, and an installation identifier. We add no account details to them.</li>
  <li><strong>Google Maps</strong> receives your IP address and the area that the map shows.</li>
  <li><strong>Apple and Google</strong> handle payments, and sign-in if you choose them.</li>
  <li>Our <strong>hosting and email providers</strong> store the data above and deliver your sign-in codes.</li>
  <li>A <strong>listings portal</strong> sees your visit when you open its link.</li>
</ul>
<h2>How long we keep it</h2>
<p>Account data stays until you delete the account, in the app under Profile or <a href="/delete-account?lang=en">on this site</a>. The account and its watchlist are deleted at once. The store’s transaction identifier and the subscription’s status stay, with no link to you, so that refunds and restored purchases still work. Apple’s token is deleted as soon as Apple confirms that it is revoked. A sign-in code lasts 10 minutes, and a session 90 days.</p>
<h2>Your rights</h2>
<p>You can ask for a copy of your data, or to have it corrected or deleted. You can withdraw camera and location access in your phone’s settings, and keep using the map and search.</p>
{% include "en/contact.html" %}
{% endblock %}
