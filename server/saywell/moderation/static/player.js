// Connects each take's play button and waveform to its audio element. One take plays at a time.

function formatTime(totalSeconds) {
  const seconds = Math.floor(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function pauseOtherAudio(currentAudio) {
  for (const audio of document.querySelectorAll('audio')) {
    if (audio !== currentAudio) audio.pause();
  }
}

function connectPlayer(player) {
  const audio = player.querySelector('audio');
  const button = player.querySelector('button');
  const slider = player.querySelector('input');
  const output = player.querySelector('output');

  function showPlaybackState() {
    player.classList.toggle('playing', !audio.paused);
    button.setAttribute('aria-label', audio.paused ? 'Play' : 'Pause');
  }

  button.addEventListener('click', () => (audio.paused ? audio.play() : audio.pause()));
  slider.addEventListener('input', () => (audio.currentTime = slider.valueAsNumber));
  audio.addEventListener('play', () => pauseOtherAudio(audio));
  audio.addEventListener('play', showPlaybackState);
  audio.addEventListener('pause', showPlaybackState);
  audio.addEventListener('timeupdate', () => {
    slider.value = audio.currentTime;
    output.textContent = formatTime(audio.currentTime);
    player.style.setProperty('--progress', `${(100 * audio.currentTime) / slider.max}%`);
  });
  audio.addEventListener('error', () => {
    player.classList.remove('playing');
    output.textContent = 'Couldn’t load. Reload to try again.';
  });
}

document.querySelectorAll('.player').forEach(connectPlayer);
