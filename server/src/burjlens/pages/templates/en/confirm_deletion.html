{% extends "en/layout.html" %}
{% from "components.html" import render_code_form %}
{% block language_link %}{% endblock %}
{% block title %}Confirm with your code{% endblock %}
{% block content %}
<p>We sent a 6-digit code to <strong>{{ email }}</strong>. It works for 10 minutes. Deletion can’t be undone.</p>
{% set errors = {
  "invalid_code": "That code is wrong or has expired.",
  "too_many_attempts": "Too many attempts. Request a new code.",
  "rate_limited": "Too many attempts. Try again in an hour.",
} %}
{{ render_code_form(language, email, "Code", errors.get(error), "Delete my account") }}
<a class="button secondary" href="/delete-account?lang=en">Request a new code</a>
{% endblock %}
