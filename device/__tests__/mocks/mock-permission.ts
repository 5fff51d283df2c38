import { Platform } from 'react-native';

export enum PermissionStatus {
  GRANTED = 'granted',
  UNDETERMINED = 'undetermined',
  DENIED = 'denied',
}

const MAX_DIALOG_COUNT = Platform.OS === 'android' ? 2 : 1;

/** A runtime permission. The OS stops showing its dialog after `MAX_DIALOG_COUNT` refusals. */
export class MockPermission {
  status = PermissionStatus.UNDETERMINED;
  isGrantedOnRequest = true;
  dialogCount = 0;

  getResponse() {
    const granted = this.status === PermissionStatus.GRANTED;
    const canAskAgain = granted || this.dialogCount < MAX_DIALOG_COUNT;
    return { status: this.status, granted, canAskAgain };
  }

  requestPermission() {
    const { granted, canAskAgain } = this.getResponse();
    if (!granted && canAskAgain) {
      this.dialogCount += 1;
      this.status = this.isGrantedOnRequest ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
    }
    return this.getResponse();
  }
}
