import AppText from './AppText';

export default function Wordmark() {
  return (
    <AppText variant="figure">
      Sim
      <AppText variant="figure" ink="accent">
        Regia
      </AppText>
    </AppText>
  );
}
