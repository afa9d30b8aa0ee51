import { renderPhones } from './entries';
import { markup } from './template';
import { HEADINGS } from '../layouts';

const renderTripLine = (parts) =>
  markup`<p class="trip-line">${parts.filter(Boolean).map((part) => markup`<span>${part}</span>`)}</p>`;

export const renderHeader = (content) => markup`
  <header>
    <div class="trip">
      <h1>${content.title}</h1>
      ${renderTripLine([content.tripText, content.homeAddress])}
      ${renderTripLine(content.handoffLines)}
    </div>
    <div class="metadata secondary small">
      <p>${content.layoutText}</p>
      <p>${content.preparedText}</p>
    </div>
  </header>`;

const renderEmergencyContact = ({ name, phones }) =>
  markup`<div class="unbroken"><p>${name}</p>${renderPhones(phones)}</div>`;

export const renderEmergencyContacts = (contacts) =>
  contacts.length > 0 &&
  markup`
    <section class="emergency">
      <h2>${HEADINGS.emergency}</h2>
      <div class="emergency-contacts">${contacts.map(renderEmergencyContact)}</div>
    </section>`;
