{% extends "console/page.html" %}
{% from "console/macros.html" import render_message %}
{% from "console/take_card.html" import render_take_card with context %}

{% block title %}Hidden takes{% endblock %}
{% block description %}Listeners can’t hear these. Restore one to put it back in the feed.{% endblock %}

{% block content %}
  {% for take in page.items %}
    {{ render_take_card(take) }}
  {% else %}
    {{ render_message("No takes are hidden.", "Takes that you hide from Reported will appear here.") }}
  {% endfor %}
{% endblock %}
