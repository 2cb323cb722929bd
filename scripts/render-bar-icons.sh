#!/usr/bin/env bash
# Renders each icon of BarIconName to assets/icons in three densities. Needs rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")/.."

sed -nE "s/^ +\| '([a-z0-9-]+)';?$/\1/p" src/definitions/TopBar.ts | while read -r icon_name; do
    source_path="node_modules/lucide-static/icons/$icon_name.svg"
    rsvg-convert --zoom 1 "$source_path" --output "assets/icons/$icon_name.png"
    rsvg-convert --zoom 2 "$source_path" --output "assets/icons/$icon_name@2x.png"
    rsvg-convert --zoom 3 "$source_path" --output "assets/icons/$icon_name@3x.png"
done
