{% extends "en/layout.html" %}
{% from "components.html" import CHECK_ICON, render_icon_tile %}
{% block language_link %}{% endblock %}
{% block icon %}{{ render_icon_tile(CHECK_ICON) }}{% endblock %}
{% block title %}{{ "Your account is deleted" if is_deleted else "There is nothing to delete" }}{% endblock %}
{% block content %}
{% if is_deleted %}
<p>We deleted the account of <strong>{{ email }}</strong> and its watchlist. The app still works without an account.</p>
{% else %}
<p>No BurjLens account uses <strong>{{ email }}</strong>.</p>
{% endif %}
{% include "en/subscription_notice.html" %}
{% endblock %}
