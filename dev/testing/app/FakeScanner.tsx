import { useEffect } from 'react';

import type { CameraPermission, Scanner, ScannerViewProps } from '@lanyard/app/src/services/scanner/Scanner';

export class FakeScanner implements Scanner {
  permission: CameraPermission = 'granted';
  /** What the user answers when `permission` is undetermined. */
  promptAnswer: CameraPermission = 'granted';
  openSettingsCount = 0;
  /** Null while no `ScannerView` is mounted. */
  viewProps: ScannerViewProps | null = null;

  ScannerView = createScannerView((props) => (this.viewProps = props));

  scan(text: string) {
    if (!this.viewProps) throw new Error('No ScannerView is mounted');
    this.viewProps.onScan(text);
  }

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  };

  openSettings = async () => void (this.openSettingsCount += 1);
}

function createScannerView(setViewProps: (props: ScannerViewProps | null) => void) {
  return function FakeScannerView(props: ScannerViewProps) {
    useEffect(() => {
      setViewProps(props);
      return () => setViewProps(null);
    }, [props]);
    return null;
  };
}
