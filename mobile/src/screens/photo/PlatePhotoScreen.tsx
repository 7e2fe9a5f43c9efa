import type { ReactNode } from 'react';

import { PhotoFlow } from '../../components/photo/PhotoFlow';
import { PlateResult } from '../../components/photo/plate/PlateResult';
import { useRecognizePlate } from '../../hooks/photo/useRecognizePlate';

export function PlatePhotoScreen(): ReactNode {
  const recognizePlate = useRecognizePlate();
  return (
    <PhotoFlow
      kind="plate"
      recognizePhoto={recognizePlate}
      renderResult={(props) => <PlateResult {...props} />}
    />
  );
}
