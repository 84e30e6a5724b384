import { useImperativeHandle } from 'react';

import type { Camera, ViewfinderProps } from '../../src/adapters/camera';
import type { PermissionStatus } from '../../src/adapters/permissions';

/** Mown turf with a sprinkler head in a puddle. */
const SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <pattern id="stripes" width="360" height="10" patternUnits="userSpaceOnUse" patternTransform="rotate(22)">
    <rect width="360" height="10" fill="#4E8B3C"/><rect width="180" height="10" fill="#62A049"/>
  </pattern>
  <rect width="900" height="1200" fill="url(#stripes)"/>
  <path d="M190 600C170 470 360 440 470 460S760 500 730 630 560 770 420 750 205 700 190 600Z"
    fill="#86B4C6" stroke="#3B6A38" stroke-width="26"/>
  <g fill="none" stroke="#D3E9F1" stroke-width="5">
    <ellipse cx="450" cy="600" rx="110" ry="62"/><ellipse cx="450" cy="600" rx="180" ry="102" opacity=".5"/>
  </g>
  <ellipse cx="450" cy="600" rx="56" ry="34" fill="#26302C"/>
  <ellipse cx="450" cy="596" rx="24" ry="14" fill="#66736D"/>
</svg>`;
const SCENE_URI = `data:image/svg+xml,${encodeURIComponent(SCENE_SVG)}`;

function PreviewViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SCENE_URI }));
  return (
    <img
      alt=""
      src={SCENE_URI}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

/** Store "denied" under "camera-permission" in localStorage to see that state. */
async function getPermission(): Promise<PermissionStatus> {
  return localStorage.getItem('camera-permission') === 'denied' ? 'denied' : 'granted';
}

export const previewCamera: Camera = {
  getPermission,
  requestPermission: getPermission,
  Viewfinder: PreviewViewfinder,
};
