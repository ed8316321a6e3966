{% extends "console/page.html" %}
{% from "console/macros.html" import render_csrf_field, render_message, render_time %}

{% block title %}Reported reflections{% endblock %}
{% block description %}Cloud reflections that their reader flagged, oldest first.{% endblock %}

{% block content %}
  {% for report in page.items %}
    <article class="card stack">
      <div class="row">
        <span class="chip danger">{{ report.reason | capitalize }}</span>
        {{ render_time(report.created_at) }}
      </div>
      <dl class="reflection stack">
        <div><dt>What worked</dt><dd>{{ report.reflection.worked }}</dd></div>
        <div><dt>A pattern to notice</dt><dd>{{ report.reflection.pattern }}</dd></div>
        <div><dt>Try next time</dt><dd>{{ report.reflection.try_next }}</dd></div>
        <div><dt>What surprised the coach</dt><dd>{{ report.reflection.surprise }}</dd></div>
      </dl>
      <form class="card-actions" method="post" action="{{ url_for('console.review_reflection', report_id=report.id) }}">
        {{ render_csrf_field() }}
        <button class="button primary">Mark as reviewed</button>
      </form>
    </article>
  {% else %}
    {{ render_message("No reflections are waiting.", "Reported cloud reflections will appear here.") }}
  {% endfor %}
{% endblock %}
