{% extends "console/base.html" %}
{% from "console/macros.html" import render_csrf_field, render_logo %}

{% macro render_tab(endpoint, label, count=0) %}
  <a href="{{ url_for(endpoint) }}" {% if request.endpoint == endpoint %}aria-current="page"{% endif %}>
    {{ label }}{% if count %} <span class="chip accent">{{ count }}</span>{% endif %}
  </a>
{% endmacro %}

{% block masthead %}
  <header class="masthead">
    <div class="column">
      <div class="row">
        {{ render_logo(28) }}
        <span class="brand">Saywell</span>
        <form class="end" method="post" action="{{ url_for('console.sign_out') }}">
          {{ render_csrf_field() }}
          <button class="button neutral" title="Signed in as {{ g.moderator.email }}">Sign out</button>
        </form>
      </div>
      <nav aria-label="Moderation">
        {{ render_tab("console.show_reported_takes", "Reported", counts.reported_takes) }}
        {{ render_tab("console.show_hidden_takes", "Hidden") }}
        {{ render_tab("console.show_reported_reflections", "Reflections", counts.reported_reflections) }}
        {{ render_tab("console.show_activity", "Activity") }}
      </nav>
    </div>
  </header>
{% endblock %}

{% block main %}
  <div class="page-heading">
    <h1>{{ self.title() }}</h1>
    <p class="muted">{% block description %}{% endblock %}</p>
  </div>
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    <p class="notice {{ tone }}" role="status">{{ message }}</p>
  {% endfor %}
  {% block content %}{% endblock %}
  {% if page.has_prev or page.has_next %}
    <nav class="row" aria-label="Pages">
      {% if page.has_prev %}<a class="button primary" href="?page={{ page.prev_num }}">Previous</a>{% endif %}
      {% if page.has_next %}<a class="button primary end" href="?page={{ page.next_num }}">Next</a>{% endif %}
    </nav>
  {% endif %}
{% endblock %}
