import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from '@/store/dependencies';
import type { RootState } from '@/store/root-reducer';

export const useStoreDispatch = useDispatch.withTypes<AppDispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();
