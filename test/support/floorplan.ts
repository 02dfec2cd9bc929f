import { freshOverlay } from '@/src/domain/floorplan/placement';

const IMAGE = {
  id: '0b0e7c1e-52c5-4a8e-9d57-3f1f6c2a9e10',
  width: 1600,
  height: 1200,
  checksum: 'a'.repeat(64),
};

export const anOverlay = ({ image = IMAGE, ...fields } = {}) => ({
  name: 'Ground floor',
  ...freshOverlay(image, 'magnetic'),
  ...fields,
});
