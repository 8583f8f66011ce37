import Notice from "../../components/Notice.js";

function wordsOf({ status, closePending }) {
  if (closePending)
    return {
      title: "Closed – pending sync",
      message: "Read-only. Keep the app open once you have a signal.",
    };
  if (status === "closed")
    return { title: "Closed", message: "Read-only. The office can reopen it." };
  return {
    title: "No longer at the dock",
    message: "Read-only. It was withdrawn, or closed over a day ago.",
  };
}

export default function ReadOnlyNotice({ booking }) {
  return <Notice tone="primary" icon="lock-closed" {...wordsOf(booking)} />;
}
