#!/bin/sh
# Regenerates the app's images with ImageMagick: `sh assets/images/generate.sh`.
set -eu
cd "$(dirname "$0")"

AMBER='#F5A623'
BAR_HEIGHTS='190 400 620 330 500 360 170'
FIRST_TAIL_INDEX=5

# Draws the waveform at 4096 px, scaled by scale_percent, and downsamples it for smooth edges.
draw_waveform() {
  file=$1 size=$2 scale_percent=$3 background=$4 bar_color=$5 tail_color=$6
  bars='' index=0
  for height in $BAR_HEIGHTS; do
    color=$bar_color
    [ "$index" -ge "$FIRST_TAIL_INDEX" ] && color=$tail_color
    x=$(((index - 3) * 108 * scale_percent / 25 + 2048))
    radius=$((36 * scale_percent / 25))
    half_height=$((height * scale_percent / 50))
    bars="$bars fill '$color' roundrectangle $((x - radius)),$((2048 - half_height))"
    bars="$bars $((x + radius)),$((2048 + half_height)) $radius,$radius"
    index=$((index + 1))
  done
  # The App Store refuses an icon with an alpha channel.
  format=PNG24
  [ "$background" = xc:none ] && format=PNG32
  convert -size 4096x4096 "$background" -draw "$bars" -resize "$size" -strip "$format:$file"
}

draw_waveform icon.png 1024 100 'gradient:#FFFFFF-#ECF3FF' '#2B66C9' "$AMBER"
draw_waveform icon-dark.png 1024 100 xc:none '#64B5F6' "$AMBER"
draw_waveform adaptive-icon.png 1024 66 xc:none '#2B66C9' "$AMBER"
draw_waveform splash-icon.png 800 100 xc:none '#4A86E8' "$AMBER"
draw_waveform splash-icon-dark.png 800 100 xc:none '#64B5F6' "$AMBER"
draw_waveform notification-icon.png 96 125 xc:none white white
