import { renderPhones } from './entries';
import { markup } from './template';
import { joinDetails } from '../../utils/text';
import { HEADINGS } from '../layouts';

export const renderHeader = (content) => markup`
  <header>
    <div class="trip">
      <h1>${content.title}</h1>
      <p>${joinDetails([content.tripText, content.homeAddress])}</p>
      <p>${joinDetails(content.handoffLines)}</p>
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
