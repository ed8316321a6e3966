{% extends "console/base.html" %}
{% from "console/macros.html" import render_csrf_field, render_logo %}

{% block title %}Sign in{% endblock %}

{% block main %}
  <div class="sign-in stack">
    <div class="message stack">
      {{ render_logo(64) }}
      <h1>Saywell</h1>
      <p class="muted">Moderation console, for staff</p>
    </div>
    <form class="card stack" method="post">
      {{ render_csrf_field() }}
      {% for error in form.form_errors %}<p class="notice danger" role="alert">{{ error }}</p>{% endfor %}
      {% for field in (form.email, form.password) %}
        <div class="field stack">
          {{ field.label }}
          {{ field }}
          {% for error in field.errors %}<p class="field-error" role="alert">{{ error }}</p>{% endfor %}
        </div>
      {% endfor %}
      <button class="button filled">Sign in</button>
    </form>
  </div>
{% endblock %}
