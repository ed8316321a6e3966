<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Saywell moderation</title>
    <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('console.static', filename='console.css') }}">
    <script defer src="{{ url_for('console.static', filename='player.js') }}"></script>
  </head>
  <body>
    {% block masthead %}{% endblock %}
    <main class="column stack">{% block main %}{% endblock %}</main>
  </body>
</html>
