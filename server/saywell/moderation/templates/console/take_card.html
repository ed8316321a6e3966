{% from "console/macros.html" import render_csrf_field %}

{% macro render_waveform(peaks, class_name) %}
  <svg class="{{ class_name }}" viewBox="-1 -55 {{ peaks | length + 1 }} 110" preserveAspectRatio="none" aria-hidden="true">
    <path d="{% for peak in peaks %}M{{ loop.index0 }} {{ -peak / 2 }}v{{ peak }}{% endfor %}"/>
  </svg>
{% endmacro %}

{% macro render_player(take) %}
  <div class="player">
    <audio preload="none" src="{{ url_for('console.get_take_audio', public_take_id=take.id) }}"></audio>
    <button class="button filled" aria-label="Play">
      <svg viewBox="0 0 20 20" aria-hidden="true">
        <path class="play-icon" d="M5 2l13 8-13 8z"/>
        <path class="pause-icon" d="M4 3h4v14H4zM12 3h4v14h-4z"/>
      </svg>
    </button>
    <div class="waveform">
      {{ render_waveform(take.waveform_peaks, "") }}
      {{ render_waveform(take.waveform_peaks, "played") }}
      <input type="range" value="0" max="{{ take.duration_sec }}" aria-label="Position in seconds">
    </div>
    <output class="muted" aria-live="off">{{ "%d:%02d" % (take.duration_sec // 60, take.duration_sec % 60) }}</output>
  </div>
{% endmacro %}

{% macro render_take_card(take) %}
  {% set is_hidden = take.status == "hidden" %}
  <article class="card stack" aria-label="{{ take.anon_handle }}">
    <div class="row">
      <h2>{{ take.anon_handle }}</h2>
      <span class="chip end {{ 'accent' if is_hidden else 'success' }}">{{ "Hidden" if is_hidden else "In the feed" }}</span>
    </div>
    <p class="quote">{{ prompts[take.prompt_id].text }}</p>
    {{ render_player(take) }}
    <div class="row">
      {% for reason, reports in take.reports | groupby("reason") %}
        <span class="chip danger">{{ reason_labels[reason] }} ×{{ reports | length }}</span>
      {% endfor %}
      {% set reviewed_count = take.reports | length - take.open_report_count %}
      {% if reviewed_count %}<span class="muted">{{ reviewed_count }} already reviewed</span>{% endif %}
    </div>
    <form class="row card-actions" method="post" action="{{ url_for('console.decide_take', public_take_id=take.id) }}">
      {{ render_csrf_field() }}
      <input type="hidden" name="origin" value="{{ request.endpoint }}">
      <button class="button primary" name="decision" value="restore">{{ "Restore" if is_hidden else "Keep in feed" }}</button>
      {% if take.open_report_count %}
        <button class="button accent" name="decision" value="hide">{{ "Keep hidden" if is_hidden else "Hide" }}</button>
      {% endif %}
      <button class="button danger end" type="button" popovertarget="remove-{{ take.id }}">Remove</button>
      <div class="confirmation" id="remove-{{ take.id }}" popover role="dialog" aria-label="Remove {{ take.anon_handle }}?">
        <div class="stack">
          <h2>Remove {{ take.anon_handle }}?</h2>
          <p class="muted">It can’t be restored or shared again. The speaker keeps the copy on their phone.</p>
          <button class="button danger" name="decision" value="remove">Remove for good</button>
          <button class="button neutral" type="button" popovertarget="remove-{{ take.id }}">Cancel</button>
        </div>
      </div>
    </form>
  </article>
{% endmacro %}
