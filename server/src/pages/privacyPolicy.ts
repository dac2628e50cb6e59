import escapeHtml from "escape-html";

import type { Operator } from "../dependencies.ts";
import { renderContactLink, renderPage } from "./layout.ts";

export function renderPrivacyPolicy(operator: Operator): string {
  return renderPage(
    "Privacy policy",
    `<p>${escapeHtml(operator.name)} runs Mebae and is responsible for your data. We use it to sign you in, keep your progress on all your devices and provide VIP. We don't sell it, show ads or track you across other apps.</p>
    <h2>What we store</h2>
    <ul>
      <li><strong>Your account:</strong> your email address and, if you sign in with Apple or Google, the identifier and name they share with us.</li>
      <li><strong>Your studies:</strong> your settings, plan, diagnosis, forests, rewards and scores, and which words you answered, when, and whether you were right.</li>
      <li><strong>Your membership:</strong> the store's purchase identifier, your plan and when it ends. We never see your payment details.</li>
      <li><strong>Abuse prevention:</strong> scrambled (hashed) forms of your IP address and email address, for up to a day, to limit sign-in attempts.</li>
      <li><strong>Crash reports:</strong> the error, the app version and the type of device. They never include your answers or email address.</li>
    </ul>
    <h2>Microphone, photos and reminders</h2>
    <p>When you speak an answer, your phone's speech recognition turns it into text, and may send the sound to Apple or Google to do so. We never receive it. Mebae adds a score card to your photos only when you ask, and can't read your photos. Reminders are scheduled on your phone.</p>
    <h2>Who else handles your data</h2>
    <p>Our hosting and email providers, and Sentry for crash reports, process data on our behalf. Apple and Google handle their own sign-in and payments under their own policies.</p>
    <h2>How long we keep it</h2>
    <p>We keep your data until you delete your account. It then leaves our database at once, and our backups within 30 days.</p>
    <h2>Your choices</h2>
    <p>In the app's Settings you can export your data or delete your account. You can also <a href="delete-account">delete your account here</a>. To correct your data, object to its use or ask a question, write to ${renderContactLink(operator)}. You can also complain to your local data protection authority.</p>
    <h2>Children</h2>
    <p>Mebae isn't directed at children under 13. If a child has an account without a parent's consent, tell us and we'll delete it.</p>`
  );
}
