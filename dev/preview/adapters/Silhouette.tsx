import { FILL_STYLE } from './fillStyle';

/** The neutral picture that replaces the camera's. */
export function Silhouette() {
  return (
    <svg
      aria-hidden
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={FILL_STYLE}
    >
      <rect width="390" height="844" fill="#3A414F" />
      <ellipse cx="195" cy="398" rx="86" ry="106" fill="#566074" />
      <ellipse cx="195" cy="790" rx="228" ry="262" fill="#566074" />
    </svg>
  );
}
