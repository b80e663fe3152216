{% macro render_icon_tile(path) %}
<div class="icon-tile">
  <svg width="32" height="32" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2"
    stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="{{ path }}"/></svg>
</div>
{% endmacro %}
{% set BUILDING_ICON = "M3 21h18M7 21V8l5-5 5 5v13M11 10h2M11 14h2M12 18v3" %}
{% set CHECK_ICON = "M4 13l5 5L20 7" %}

{% macro render_store_links(settings, app_store_label, play_store_label) %}
{% if settings.app_store_url %}<a class="button secondary" href="{{ settings.app_store_url }}">{{ app_store_label }}</a>{% endif %}
{% if settings.play_store_url %}<a class="button secondary" href="{{ settings.play_store_url }}">{{ play_store_label }}</a>{% endif %}
{% endmacro %}

{% macro render_field(name, label, error_message) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" dir="ltr" required{{ kwargs | xmlattr }}
  {%- if error_message %} aria-invalid="true" aria-describedby="error"{% endif %}>
{% if error_message %}<p class="error" id="error" role="alert">{{ error_message }}</p>{% endif %}
{% endmacro %}

{% macro render_email_form(language, email, label, error_message, submit_label) %}
<form method="post" action="/delete-account?lang={{ language }}">
  {{ render_field("email", label, error_message, type="email", autocomplete="email", value=email) }}
  <button class="button">{{ submit_label }}</button>
</form>
{% endmacro %}

{% macro render_code_form(language, email, label, error_message, submit_label) %}
<form method="post" action="/delete-account/confirm?lang={{ language }}">
  <input type="hidden" name="email" value="{{ email }}">
  {{ render_field("code", label, error_message, inputmode="numeric", autocomplete="one-time-code") }}
  <button class="button danger">{{ submit_label }}</button>
</form>
{% endmacro %}
