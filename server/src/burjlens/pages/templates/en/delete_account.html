{% extends "en/layout.html" %}
{% from "components.html" import render_email_form %}
{% block title %}Delete your BurjLens account{% endblock %}
{% block content %}
<p>This permanently deletes your account and its synced watchlist, and signs you out on every device. You can also do it in the app, under Profile.</p>
{% include "en/subscription_notice.html" %}
{% set errors = {
  "invalid_email": "Enter a valid email address, such as name@example.com.",
  "rate_limited": "Too many codes were requested. Try again in an hour.",
} %}
{{ render_email_form(language, email, "Account email", errors.get(error), "Email me a code") }}
<p>If you signed in with Apple and hid your email, use the relay address that the app shows under Profile.</p>
{% endblock %}
