import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraPermission,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from '../device.types';
import {useQrOutput} from './useQrOutput';

interface PictureProps extends ViewfinderProps {
  device: CameraDevice;
}

function Picture({
  device,
  active,
  torch,
  onCodes,
  onState,
}: PictureProps): ReactElement {
  const output = useQrOutput(onCodes);
  const [running, setRunning] = useState(false);
  const {hasTorch} = device;
  const torchMode = torch ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      // Setting the torch, even to off, is an error without one or while the camera is stopped.
      torchMode={hasTorch && running && active ? torchMode : undefined}
      resizeMode="cover"
      // Android's default surface ignores rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setRunning(true);
        onState({status: 'live', hasTorch});
      }}
      onStopped={() => setRunning(false)}
      onError={() => onState({status: 'failed'})}
    />
  );
}

function BackCamera(props: ViewfinderProps): ReactElement | null {
  const {onState} = props;
  const [device, setDevice] = useState<CameraDevice>();

  // `useCameraDevice` gives the same answer while it looks as when there is none.
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      cameras => {
        const back = cameras.getDefaultCamera('back');
        setDevice(back);
        onState({status: back ? 'starting' : 'missing'});
      },
      () => onState({status: 'failed'}),
    );
  }, [onState]);

  return device ? <Picture {...props} device={device} /> : null;
}

export function PhoneViewfinder(props: ViewfinderProps): ReactElement | null {
  const {onState} = props;
  // This follows a change made in the phone's settings too.
  const {hasPermission, requestPermission} = useCameraPermission();

  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        allowed => !allowed && onState({status: 'denied'}),
        () => onState({status: 'failed'}),
      );
    }
  }, [hasPermission, requestPermission, onState]);

  return hasPermission ? <BackCamera {...props} /> : null;
}
