import escapeHtml from "escape-html";

import type { Operator } from "../dependencies.ts";
import { renderContactLink, renderPage } from "./layout.ts";

export function renderTermsOfUse(operator: Operator): string {
  return renderPage(
    "Terms of use",
    `<p>These terms are an agreement between you and ${escapeHtml(operator.name)}, who runs Mebae. By using Mebae you accept them.</p>
    <h2>Your account</h2>
    <p>Your account is for your own study. Keep your email and your devices secure. Don't disrupt the service, use someone else's account or resell VIP content; we may close an account that does. You can <a href="delete-account">delete your account</a> at any time.</p>
    <h2>VIP membership</h2>
    <ul>
      <li>The Beginner Forest and your JLPT forest are free. VIP adds the themed forests and their offline downloads.</li>
      <li>VIP is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown before you buy.</li>
      <li>It renews automatically unless you cancel in your store's subscription settings at least 24 hours before the period ends. Deleting the app or your account doesn't cancel it.</li>
      <li>A purchase belongs to one Mebae account. Refunds are handled by the store.</li>
      <li>When VIP ends, the themed forests lock and your progress in them is kept.</li>
    </ul>
    <h2>Study content</h2>
    <p>Meanings, example sentences and translations were written by a language model and can contain mistakes. Mock test scores are vocabulary practice scores and don't promise an exam result. Mebae isn't affiliated with the organizers of the JLPT. Dictionary data, stroke data and recordings from others stay under their own licenses.</p>
    <h2>Our responsibility</h2>
    <p>We work to keep Mebae available and your progress safe, but provide it as is. As far as the law allows, we aren't liable for indirect losses. Nothing here limits your rights as a consumer.</p>
    <h2>Changes and contact</h2>
    <p>We publish changes to these terms on this page. If you have a question, write to ${renderContactLink(operator)}.</p>`
  );
}
