import { Component } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card } from '@/Components/Common';
import { Prose } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

function FigureInWords({ description }) {
  const { t } = useTranslation();
  return (
    <Card tone="well" style={styles.words}>
      <AppText variant="captionBold" color={colors.softInk}>
        {t('figure.cannotDraw')}
      </AppText>
      <Prose text={description ?? ''} variant="support" />
    </Card>
  );
}

/** If drawing throws, shows the figure's description in its place, or a `fallback` if given one. */
export class FigureBoundary extends Component {
  state = { figure: this.props.figure, hasFailed: false };

  static getDerivedStateFromProps({ figure }, state) {
    return figure === state.figure ? null : { figure, hasFailed: false };
  }

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onFail?.();
  }

  render() {
    const {
      figure,
      children,
      fallback = <FigureInWords description={figure.description} />,
    } = this.props;
    return this.state.hasFailed ? fallback : children;
  }
}

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch', borderRadius: radii.control, padding: space.md, gap: space.xs },
});
