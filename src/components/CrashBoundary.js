// Catches a fault in rendering. A running session lives in the store, so it carries on behind this.
import { Component } from 'react';
import { TEXT } from '../i18n/text.js';
import Action from './Action.js';
import Blank from './Blank.js';

export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Blank icon="alert-circle-outline" message={TEXT.launch.crashed}>
        <Action title={TEXT.tryAgain} look="primary" onPress={() => this.setState({ crashed: false })} />
      </Blank>
    );
  }
}
