{% extends "console/page.html" %}
{% from "console/macros.html" import render_message %}
{% from "console/take_card.html" import render_take_card with context %}

{% block title %}Reported takes{% endblock %}
{% block description %}Most reported first. Three reports hide a take until you decide.{% endblock %}

{% block content %}
  {% for take in page.items %}
    {{ render_take_card(take) }}
  {% else %}
    {{ render_message("Nothing is waiting for review.", "You’ll get an email when reports hide a take.") }}
  {% endfor %}
{% endblock %}
