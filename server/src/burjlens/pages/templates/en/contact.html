<h2>Contact</h2>
{% if settings.operator_email %}
<p>Write to {{ settings.operator_name }} at <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>.</p>
{% else %}
<p>You can reach {{ settings.operator_name }} through the support link on the app’s store page.</p>
{% endif %}
