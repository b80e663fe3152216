<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title required %}{% endblock %} · BurjLens</title>
  <meta property="og:site_name" content="BurjLens">
  <meta property="og:title" content="{{ self.title() }}">
  <style>{% include "style.css" %}</style>
</head>
<body>
  <header><strong>BurjLens</strong>{% block language_link required %}{% endblock %}</header>
  <main>
    {% block icon %}{% endblock %}
    <h1>{{ self.title() }}</h1>
    {% block content required %}{% endblock %}
  </main>
  <footer>{% block footer required %}{% endblock %}</footer>
</body>
</html>
