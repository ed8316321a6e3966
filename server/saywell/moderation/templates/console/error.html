{% extends "console/base.html" %}
{% from "console/macros.html" import render_message %}

{% block title %}{{ heading }}{% endblock %}

{% block main %}
  {% call render_message(heading, sentence) %}
    <a class="button filled" href="{{ url_for('console.show_reported_takes') }}">Back to the console</a>
  {% endcall %}
{% endblock %}
