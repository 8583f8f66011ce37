import { Component } from "react";
import Screen from "./Screen.js";
import StateMessage from "./StateMessage.js";

/** Catches a crash in a screen. The engine lives above it, so scans are kept and go on uploading. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <StateMessage
          tone="danger"
          icon="bug-outline"
          title="Something went wrong"
          message="Your scans are safe on this phone."
          action={{ label: "Back to the queue", onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
