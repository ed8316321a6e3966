{% extends "console/page.html" %}
{% from "console/macros.html" import render_message, render_time %}
{% set labels = {
  "auto_hide": ("Hidden", "accent"),
  "hide": ("Hidden", "accent"),
  "restore": ("Restored", "success"),
  "keep": ("Kept", "success"),
  "remove": ("Removed", "danger"),
  "review_reflection": ("Reviewed", "primary"),
} %}

{% block title %}Activity{% endblock %}
{% block description %}Who decided what, newest first.{% endblock %}

{% block content %}
  {% if page.items %}
    <ol class="card log">
      {% for action in page.items %}
        {% set label, tone = labels[action.kind] %}
        <li>
          <div class="row">
            <h2>{{ action.anon_handle or "Cloud reflection" }}</h2>
            <span class="chip end {{ tone }}">{{ label }}</span>
          </div>
          <p class="muted">{{ action.moderator.email if action.moderator else "Automatic, after three reports" }}</p>
          {{ render_time(action.created_at) }}
        </li>
      {% endfor %}
    </ol>
  {% else %}
    {{ render_message("No decisions yet.", "Each hide, restore and removal will be recorded here.") }}
  {% endif %}
{% endblock %}
