export interface PrivacyPolicySection {
  title: string;
  paragraphs: string[];
}

export const PRIVACY_POLICY_SECTIONS: PrivacyPolicySection[] = [
  {
    title: 'Location',
    paragraphs: [
      "After you accept a load, Dockmile records your phone's precise location, speed and direction, even when the app is closed. It uses them to update the load's status, estimate your arrival and time your wait at each stop.",
      "Recording stops when the load is delivered, cancelled or taken off you. You can turn location off in your phone's settings and update the status by hand.",
      "When you mark an arrival or set a stop to where you are, that spot can be saved as the facility's location for your company.",
    ],
  },
  {
    title: 'Financial information',
    paragraphs: [
      "Dockmile keeps your company's load rates, invoices, payments received and factoring details, along with the rate confirmations, bills of lading, receipts and delivery photos you add. It never asks for a card or a bank login.",
    ],
  },
  {
    title: 'Contact information',
    paragraphs: [
      "Dockmile keeps your name and email, your phone and truck number if they're added, your company's name, address and MC and DOT numbers, and your brokers' names and emails. Your email is used for sign-in codes and messages about your loads and account.",
    ],
  },
  {
    title: 'Who sees it',
    paragraphs: [
      "Your company's owners and dispatchers see its loads, documents, money, people and truck locations. Drivers see only their own loads, without rates or invoices.",
      "Anyone with a tracking link sees that load's status, stops, arrival and departure times, estimated arrival and last location, but not the driver's name or phone number. The link stops working when the load is cancelled, when a dispatcher turns it off, or 48 hours after delivery.",
      "Brokers and factoring companies see the invoices and documents your company sends them. Our email provider handles the emails we send you, and the map providers (Mapbox, Apple or Google) see which map area you're viewing.",
      "Documents are read on Dockmile's own server. We don't sell your information or use it for ads.",
    ],
  },
  {
    title: 'Deleting your account',
    paragraphs: [
      'We keep your information until you delete it. In the app, open Settings, choose Delete account and enter the code we email you.',
      "Your name, email, phone number and location history are deleted. Your company keeps its loads, arrival and departure times, documents and invoices. A load you haven't delivered goes back to your dispatcher.",
      "If you're the company's only owner or dispatcher, the company is deleted too, with all its people, loads, documents and invoices. This can't be undone.",
      "You don't need the app to ask. Email our privacy contact from the address you sign in with, and we'll confirm with you before deleting anything.",
    ],
  },
];
