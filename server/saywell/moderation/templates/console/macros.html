{% macro render_csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{% endmacro %}

{% macro render_logo(size) %}
  <img src="{{ url_for('console.static', filename='logo.svg') }}" width="{{ size }}" height="{{ size }}" alt="">
{% endmacro %}

{% macro render_time(moment) %}
  <time class="muted end" datetime="{{ moment.isoformat() }}">{{ moment | format_utc }}</time>
{% endmacro %}

{% macro render_message(heading, sentence) %}
  <div class="message stack">
    {{ render_logo(56) }}
    <p class="quote">{{ heading }}</p>
    <p class="muted">{{ sentence }}</p>
    {% if caller %}{{ caller() }}{% endif %}
  </div>
{% endmacro %}
