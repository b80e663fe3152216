{% extends "base.html" %}
{% block language_link %}<a href="?lang=ar" lang="ar">العربية</a>{% endblock %}
{% block footer %}
<nav>
  <a href="/terms?lang=en">Terms</a>
  <a href="/privacy?lang=en">Privacy</a>
  <a href="/delete-account?lang=en">Delete account</a>
</nav>
<p>BurjLens is not affiliated with any land registry, regulator or listings portal.</p>
{% endblock %}
