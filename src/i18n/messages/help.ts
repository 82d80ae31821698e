import type {Messages} from '../messageTypes';

// A `steps` message holds one step per line. `$t(key)` embeds another message,
// so a guide always quotes a button's current label.
export const help = {
  contacts: {en: 'Talk to us', hi: 'हमसे बात करें', gu: 'અમારી સાથે વાત કરો'},
  yourBranch: {en: 'Your branch', hi: 'आपकी शाखा', gu: 'તમારી શાખા'},
  guides: {en: 'How to', hi: 'कैसे करें', gu: 'કેવી રીતે કરવું'},

  'registerOwnPump.title': {
    en: 'Register your pump’s warranty',
    hi: 'अपने पंप की वारंटी दर्ज करें',
    gu: 'તમારા પંપની વોરંટી નોંધાવો',
  },
  'registerOwnPump.steps': {
    en: 'On Home, tap “$t(nav.NewWarranty)”.\nScan the QR code on the pump, or type its serial number.\nFill in the purchase date and the install location, then tap “$t(warranty.save)”.',
    hi: 'होम पर “$t(nav.NewWarranty)” दबाएँ।\nपंप का QR कोड स्कैन करें या सीरियल नंबर लिखें।\nखरीद की तारीख और पंप लगाने की जगह भरें, फिर “$t(warranty.save)” दबाएँ।',
    gu: 'હોમ પર “$t(nav.NewWarranty)” દબાવો.\nપંપનો QR કોડ સ્કેન કરો અથવા સીરિયલ નંબર લખો.\nખરીદીની તારીખ અને પંપ બેસાડ્યાની જગ્યા ભરો, પછી “$t(warranty.save)” દબાવો.',
  },

  'complainAboutOwnPump.title': {
    en: 'Get your pump repaired',
    hi: 'पंप ठीक करवाएँ',
    gu: 'પંપ રિપેર કરાવો',
  },
  'complainAboutOwnPump.steps': {
    en: 'On Home, tap “$t(pumps.action.complaint)” under your pump.\nChoose what is wrong, then tap “$t(complaints.send)”.\nHome then shows the repair’s status under your pump. Tap it to see each step or call the service station.',
    hi: 'होम पर अपने पंप के नीचे “$t(pumps.action.complaint)” दबाएँ।\nखराबी चुनें, फिर “$t(complaints.send)” दबाएँ।\nफिर होम पर पंप के नीचे मरम्मत की स्थिति दिखेगी। पूरा हाल देखने या सर्विस स्टेशन को फ़ोन करने के लिए उसे दबाएँ।',
    gu: 'હોમ પર તમારા પંપ નીચે “$t(pumps.action.complaint)” દબાવો.\nખામી પસંદ કરો, પછી “$t(complaints.send)” દબાવો.\nપછી હોમ પર પંપ નીચે રિપેરિંગની સ્થિતિ દેખાશે. પૂરી વિગત જોવા કે સર્વિસ સ્ટેશનને ફોન કરવા તેને દબાવો.',
  },

  'recordSale.title': {
    en: 'Record a sale',
    hi: 'बिक्री दर्ज करें',
    gu: 'વેચાણ નોંધો',
  },
  'recordSale.steps': {
    en: 'On Home, tap “$t(nav.NewSale)”.\nScan the QR code on the pump, or type its serial number.\nFill in the customer’s mobile, name and invoice number, then tap “$t(sales.save)”.',
    hi: 'होम पर “$t(nav.NewSale)” दबाएँ।\nपंप का QR कोड स्कैन करें या सीरियल नंबर लिखें।\nग्राहक का मोबाइल, नाम और बिल नंबर भरें, फिर “$t(sales.save)” दबाएँ।',
    gu: 'હોમ પર “$t(nav.NewSale)” દબાવો.\nપંપનો QR કોડ સ્કેન કરો અથવા સીરિયલ નંબર લખો.\nગ્રાહકનો મોબાઇલ, નામ અને બિલ નંબર ભરો, પછી “$t(sales.save)” દબાવો.',
  },

  'registerForCustomer.title': {
    en: 'Register a customer’s warranty',
    hi: 'ग्राहक की वारंटी दर्ज करें',
    gu: 'ગ્રાહકની વોરંટી નોંધો',
  },
  'registerForCustomer.steps': {
    en: 'A sale does not start the warranty. Switch on “$t(sales.withWarranty)” in the sale form.\nTo do it later, tap “$t(nav.NewWarranty)” on Home and scan the pump.\nFill in the form, then tap “$t(warranty.save)”.',
    hi: 'सिर्फ़ बिक्री से वारंटी शुरू नहीं होती। बिक्री के फ़ॉर्म में “$t(sales.withWarranty)” चालू करें।\nबाद में करना हो तो होम पर “$t(nav.NewWarranty)” दबाकर पंप स्कैन करें।\nफ़ॉर्म भरें, फिर “$t(warranty.save)” दबाएँ।',
    gu: 'ફક્ત વેચાણથી વોરંટી શરૂ થતી નથી. વેચાણના ફોર્મમાં “$t(sales.withWarranty)” ચાલુ કરો.\nપછીથી કરવું હોય તો હોમ પર “$t(nav.NewWarranty)” દબાવી પંપ સ્કેન કરો.\nફોર્મ ભરો, પછી “$t(warranty.save)” દબાવો.',
  },

  'receiveStock.title': {
    en: 'Receive stock',
    hi: 'आया हुआ स्टॉक दर्ज करें',
    gu: 'આવેલો સ્ટોક નોંધો',
  },
  'receiveStock.steps': {
    en: 'Open “$t(nav.Stock)” and choose “$t(pumps.own.dispatched)”.\nCheck the serial numbers against the delivery.\nTap “$t(stock.receiveAll)”, or select or scan only the pumps that arrived.',
    hi: '“$t(nav.Stock)” खोलें और “$t(pumps.own.dispatched)” चुनें।\nआए हुए माल से सीरियल नंबर मिलाएँ।\n“$t(stock.receiveAll)” दबाएँ, या जो पंप आए हैं सिर्फ़ उन्हें चुनें या स्कैन करें।',
    gu: '“$t(nav.Stock)” ખોલો અને “$t(pumps.own.dispatched)” પસંદ કરો.\nઆવેલા માલ સાથે સીરિયલ નંબર મેળવો.\n“$t(stock.receiveAll)” દબાવો, અથવા જે પંપ આવ્યા હોય તે જ પસંદ કે સ્કેન કરો.',
  },

  'complainForCustomer.title': {
    en: 'Raise a complaint for a customer',
    hi: 'ग्राहक की शिकायत दर्ज करें',
    gu: 'ગ્રાહકની ફરિયાદ નોંધો',
  },
  'complainForCustomer.steps': {
    en: 'Open “$t(nav.Complaints)” and tap “$t(complaints.raise)”.\nFind the pump by its serial number or the customer’s mobile.\nChoose what is wrong, check the contact number, then tap “$t(complaints.send)”.',
    hi: '“$t(nav.Complaints)” खोलें और “$t(complaints.raise)” दबाएँ।\nसीरियल नंबर या ग्राहक के मोबाइल से पंप खोजें।\nखराबी चुनें, संपर्क नंबर जाँचें, फिर “$t(complaints.send)” दबाएँ।',
    gu: '“$t(nav.Complaints)” ખોલો અને “$t(complaints.raise)” દબાવો.\nસીરિયલ નંબર કે ગ્રાહકના મોબાઇલથી પંપ શોધો.\nખામી પસંદ કરો, સંપર્ક નંબર તપાસો, પછી “$t(complaints.send)” દબાવો.',
  },

  'sellAmc.title': {en: 'Sell an AMC', hi: 'AMC बेचें', gu: 'AMC વેચો'},
  'sellAmc.steps': {
    en: 'Open “$t(nav.AmcContracts)”, tap “$t(amc.create)” and scan the pump.\nChoose a plan, and fill in the customer and the payment mode.\nTap “$t(amc.submit)”. The contract shows your payout.',
    hi: '“$t(nav.AmcContracts)” खोलें, “$t(amc.create)” दबाएँ और पंप स्कैन करें।\nप्लान चुनें, फिर ग्राहक और भुगतान का तरीका भरें।\n“$t(amc.submit)” दबाएँ। आपका कमीशन कॉन्ट्रैक्ट में दिखेगा।',
    gu: '“$t(nav.AmcContracts)” ખોલો, “$t(amc.create)” દબાવો અને પંપ સ્કેન કરો.\nપ્લાન પસંદ કરો, પછી ગ્રાહક અને ચુકવણીની રીત ભરો.\n“$t(amc.submit)” દબાવો. તમારું કમિશન કોન્ટ્રાક્ટમાં દેખાશે.',
  },

  'redeemPoints.title': {
    en: 'Redeem your points',
    hi: 'पॉइंट भुनाएँ',
    gu: 'પોઇન્ટ વટાવો',
  },
  'redeemPoints.steps': {
    en: 'Open “$t(nav.Rewards)” and tap “$t(rewards.redeem)”.\nEnter the points, then tap “$t(rewards.sendRequest)”.\nHead office’s answer appears under “$t(rewards.requests)”.',
    hi: '“$t(nav.Rewards)” खोलें और “$t(rewards.redeem)” दबाएँ।\nपॉइंट लिखें, फिर “$t(rewards.sendRequest)” दबाएँ।\nहेड ऑफ़िस का जवाब “$t(rewards.requests)” में दिखेगा।',
    gu: '“$t(nav.Rewards)” ખોલો અને “$t(rewards.redeem)” દબાવો.\nપોઇન્ટ લખો, પછી “$t(rewards.sendRequest)” દબાવો.\nહેડ ઑફિસનો જવાબ “$t(rewards.requests)” માં દેખાશે.',
  },

  'submitEstimate.title': {
    en: 'Inspect a pump and send the estimate',
    hi: 'पंप जाँचकर एस्टीमेट भेजें',
    gu: 'પંપ તપાસીને એસ્ટિમેટ મોકલો',
  },
  'submitEstimate.steps': {
    en: 'Open “$t(nav.WorkQueue)” and tap “$t(complaints.accept)” on the complaint.\nAfter the inspection, tap “$t(complaints.openJobCard)”.\nAdd your notes, the parts and the labour, then tap “$t(jobs.submit)”.\nStart the repair once head office approves.',
    hi: '“$t(nav.WorkQueue)” खोलें और शिकायत पर “$t(complaints.accept)” दबाएँ।\nजाँच के बाद “$t(complaints.openJobCard)” दबाएँ।\nविवरण, पार्ट और मज़दूरी भरें, फिर “$t(jobs.submit)” दबाएँ।\nहेड ऑफ़िस की मंज़ूरी मिलने पर मरम्मत शुरू करें।',
    gu: '“$t(nav.WorkQueue)” ખોલો અને ફરિયાદ પર “$t(complaints.accept)” દબાવો.\nતપાસ પછી “$t(complaints.openJobCard)” દબાવો.\nનોંધ, પાર્ટ અને મજૂરી ભરો, પછી “$t(jobs.submit)” દબાવો.\nહેડ ઑફિસની મંજૂરી મળે પછી રિપેરિંગ શરૂ કરો.',
  },

  'submitInvoice.title': {
    en: 'Bill a repair',
    hi: 'मरम्मत का बिल बनाएँ',
    gu: 'રિપેરિંગનું બિલ બનાવો',
  },
  'submitInvoice.steps': {
    en: 'When the repair is done, open the complaint and tap “$t(invoices.create)”.\nCheck the amount, then tap “$t(invoices.submit)”. It cannot exceed the approved estimate.\nHead office’s approval numbers the invoice and closes the complaint.',
    hi: 'मरम्मत पूरी होने पर शिकायत खोलें और “$t(invoices.create)” दबाएँ।\nरकम जाँचें, फिर “$t(invoices.submit)” दबाएँ। यह मंज़ूर एस्टीमेट से ज़्यादा नहीं हो सकती।\nहेड ऑफ़िस की मंज़ूरी पर बिल को नंबर मिलता है और शिकायत पूरी होती है।',
    gu: 'રિપેરિંગ પૂરું થાય એટલે ફરિયાદ ખોલો અને “$t(invoices.create)” દબાવો.\nરકમ તપાસો, પછી “$t(invoices.submit)” દબાવો. તે મંજૂર એસ્ટિમેટથી વધુ ન હોઈ શકે.\nહેડ ઑફિસની મંજૂરીથી બિલને નંબર મળે છે અને ફરિયાદ પૂરી થાય છે.',
  },

  'orderSpares.title': {
    en: 'Order spare parts',
    hi: 'स्पेयर पार्ट्स मँगाएँ',
    gu: 'સ્પેર પાર્ટ્સ મંગાવો',
  },
  'orderSpares.steps': {
    en: 'Tap “$t(jobs.orderSpares)” on a job card, or “$t(spares.newOrder)” in “$t(nav.SpareOrders)”.\nCheck the parts and quantities, then tap “$t(spares.submit)”.\nWhen the parcel arrives, open the order and tap “$t(spares.receive)”.',
    hi: 'जॉब कार्ड पर “$t(jobs.orderSpares)” या “$t(nav.SpareOrders)” में “$t(spares.newOrder)” दबाएँ।\nपार्ट्स और मात्रा जाँचें, फिर “$t(spares.submit)” दबाएँ।\nपार्सल आने पर ऑर्डर खोलें और “$t(spares.receive)” दबाएँ।',
    gu: 'જોબ કાર્ડ પર “$t(jobs.orderSpares)” અથવા “$t(nav.SpareOrders)” માં “$t(spares.newOrder)” દબાવો.\nપાર્ટ્સ અને નંગ તપાસો, પછી “$t(spares.submit)” દબાવો.\nપાર્સલ આવે એટલે ઑર્ડર ખોલો અને “$t(spares.receive)” દબાવો.',
  },

  'findPart.title': {
    en: 'Find a model or a part',
    hi: 'मॉडल या पार्ट खोजें',
    gu: 'મોડેલ કે પાર્ટ શોધો',
  },
  'findPart.steps': {
    en: 'Open “$t(nav.Catalog)” and choose “$t(catalog.models)” or “$t(catalog.parts)”.\nType a name or a code, or filter by HP, phase and stage.\nOpen a model to see its details and the parts that fit it.',
    hi: '“$t(nav.Catalog)” खोलें और “$t(catalog.models)” या “$t(catalog.parts)” चुनें।\nनाम या कोड लिखें, या HP, फ़ेज़ और स्टेज से छाँटें।\nजानकारी और उसमें लगने वाले पार्ट्स देखने के लिए मॉडल खोलें।',
    gu: '“$t(nav.Catalog)” ખોલો અને “$t(catalog.models)” કે “$t(catalog.parts)” પસંદ કરો.\nનામ કે કોડ લખો, અથવા HP, ફેઝ અને સ્ટેજથી તારવો.\nવિગતો અને તેમાં લાગતા પાર્ટ્સ જોવા મોડેલ ખોલો.',
  },

  'workOffline.title': {
    en: 'Work without a signal',
    hi: 'बिना सिग्नल काम करें',
    gu: 'સિગ્નલ વગર કામ કરો',
  },
  'workOffline.steps': {
    en: 'Fill in a sale, warranty or complaint as usual. It is marked “$t(sync.pending)”.\nOpen the app when the signal is back, and it is sent by itself.\nIf it shows “$t(sync.rejected)”, open it to read why and correct it.',
    hi: 'बिक्री, वारंटी या शिकायत हमेशा की तरह भरें। उस पर “$t(sync.pending)” दिखेगा।\nसिग्नल आने पर ऐप खोलें, वह अपने आप चली जाएगी।\n“$t(sync.rejected)” दिखे तो उसे खोलकर कारण पढ़ें और सुधारें।',
    gu: 'વેચાણ, વોરંટી કે ફરિયાદ રોજની જેમ ભરો. તેના પર “$t(sync.pending)” દેખાશે.\nસિગ્નલ આવે ત્યારે ઍપ ખોલો, તે આપમેળે મોકલાઈ જશે.\n“$t(sync.rejected)” દેખાય તો તેને ખોલી કારણ વાંચો અને સુધારો.',
  },

  'clearApprovals.title': {
    en: 'Clear the approvals',
    hi: 'मंज़ूरियाँ निपटाएँ',
    gu: 'મંજૂરીઓ પતાવો',
  },
  'clearApprovals.steps': {
    en: 'Open “$t(nav.Approvals)” and choose a queue, such as “$t(approvals.queue.estimates)”.\nRead the record and its warnings. The oldest comes first.\nApprove it, or write a remark and tap “$t(common.reject)”. On a computer, the keys A and R do the same.',
    hi: '“$t(nav.Approvals)” खोलें और कोई सूची चुनें, जैसे “$t(approvals.queue.estimates)”।\nरिकॉर्ड और उसकी चेतावनियाँ पढ़ें। सबसे पुराना पहले आता है।\nउसे मंज़ूर करें, या टिप्पणी लिखकर “$t(common.reject)” दबाएँ। कंप्यूटर पर A और R बटन यही करते हैं।',
    gu: '“$t(nav.Approvals)” ખોલો અને કોઈ યાદી પસંદ કરો, જેમ કે “$t(approvals.queue.estimates)”.\nરેકોર્ડ અને તેની ચેતવણીઓ વાંચો. સૌથી જૂનો પહેલો આવે છે.\nતેને મંજૂર કરો, અથવા નોંધ લખી “$t(common.reject)” દબાવો. કમ્પ્યુટર પર A અને R કી એ જ કરે છે.',
  },

  'issueLogin.title': {en: 'Issue a login', hi: 'लॉगिन दें', gu: 'લૉગિન આપો'},
  'issueLogin.steps': {
    en: 'Open “$t(nav.Admin)”, then “$t(nav.Users)”, and tap “$t(users.add)”.\nChoose the role and branch, fill in the details, then tap “$t(users.create)”.\nGive the user the password now. It is shown only once.',
    hi: '“$t(nav.Admin)” में “$t(nav.Users)” खोलें और “$t(users.add)” दबाएँ।\nभूमिका और शाखा चुनें, जानकारी भरें, फिर “$t(users.create)” दबाएँ।\nपासवर्ड यूज़र को अभी दे दें। यह एक ही बार दिखता है।',
    gu: '“$t(nav.Admin)” માં “$t(nav.Users)” ખોલો અને “$t(users.add)” દબાવો.\nભૂમિકા અને શાખા પસંદ કરો, વિગતો ભરો, પછી “$t(users.create)” દબાવો.\nપાસવર્ડ યુઝરને હમણાં જ આપો. તે એક જ વાર દેખાય છે.',
  },

  'importData.title': {
    en: 'Load models, parts and serials',
    hi: 'मॉडल, पार्ट्स और सीरियल लोड करें',
    gu: 'મોડેલ, પાર્ટ્સ અને સીરિયલ લોડ કરો',
  },
  'importData.steps': {
    en: 'Open “$t(nav.Admin)”, then “$t(nav.Imports)”. Load models before parts and serials.\nTap “$t(imports.downloadTemplate)” and fill it in.\nTap “$t(imports.chooseFile)”, check the preview, then import it.',
    hi: '“$t(nav.Admin)” में “$t(nav.Imports)” खोलें। पार्ट्स और सीरियल से पहले मॉडल लोड करें।\n“$t(imports.downloadTemplate)” दबाएँ और उसे भरें।\n“$t(imports.chooseFile)” दबाएँ, प्रीव्यू जाँचें, फिर इम्पोर्ट करें।',
    gu: '“$t(nav.Admin)” માં “$t(nav.Imports)” ખોલો. પાર્ટ્સ અને સીરિયલ પહેલાં મોડેલ લોડ કરો.\n“$t(imports.downloadTemplate)” દબાવો અને તે ભરો.\n“$t(imports.chooseFile)” દબાવો, પ્રીવ્યૂ તપાસો, પછી ઇમ્પોર્ટ કરો.',
  },

  'publishNews.title': {
    en: 'Publish news',
    hi: 'समाचार प्रकाशित करें',
    gu: 'સમાચાર પ્રકાશિત કરો',
  },
  'publishNews.steps': {
    en: 'Open “$t(nav.News)” and tap “$t(news.write)”.\nWrite it in English, add any translations, and choose who sees it.\nCheck it with “$t(news.preview)”, then tap “$t(news.publish)”.',
    hi: '“$t(nav.News)” खोलें और “$t(news.write)” दबाएँ।\nअंग्रेज़ी में लिखें, अनुवाद जोड़ें और चुनें कि यह किसे दिखे।\n“$t(news.preview)” से जाँचें, फिर “$t(news.publish)” दबाएँ।',
    gu: '“$t(nav.News)” ખોલો અને “$t(news.write)” દબાવો.\nઅંગ્રેજીમાં લખો, અનુવાદ ઉમેરો અને તે કોને દેખાય તે પસંદ કરો.\n“$t(news.preview)” થી તપાસો, પછી “$t(news.publish)” દબાવો.',
  },
  'checkPayments.title': {
    en: 'Check your payments',
    hi: 'अपना भुगतान देखें',
    gu: 'તમારી ચુકવણી જુઓ',
  },
  'checkPayments.steps': {
    en: 'Open “$t(nav.Invoices)” and tap “$t(invoices.statement)”.\nThe total that head office owes you is at the top.\nChoose a month to see each invoice and its bank reference.',
    hi: '“$t(nav.Invoices)” खोलें और “$t(invoices.statement)” दबाएँ।\nहेड ऑफ़िस पर आपकी कुल बाकी रकम सबसे ऊपर है।\nहर बिल और उसके भुगतान की जानकारी के लिए महीना चुनें।',
    gu: '“$t(nav.Invoices)” ખોલો અને “$t(invoices.statement)” દબાવો.\nહેડ ઑફિસ પાસે તમારી કુલ બાકી રકમ સૌથી ઉપર છે.\nદરેક બિલ અને તેની ચુકવણીની વિગત માટે મહિનો પસંદ કરો.',
  },
  'correctRecord.title': {
    en: 'Correct a sale, warranty or AMC',
    hi: 'बिक्री, वारंटी या AMC सुधारें',
    gu: 'વેચાણ, વોરંટી કે AMC સુધારો',
  },
  'correctRecord.steps': {
    en: 'On Home, search for the serial number or the customer’s mobile.\nOpen the pump and tap “$t(pumps.action.correct)”.\nChoose the correction and write the reason.',
    hi: 'होम पर सीरियल नंबर या ग्राहक का मोबाइल खोजें।\nपंप खोलें और “$t(pumps.action.correct)” दबाएँ।\nसुधार चुनें और कारण लिखें।',
    gu: 'હોમ પર સીરિયલ નંબર કે ગ્રાહકનો મોબાઇલ શોધો.\nપંપ ખોલો અને “$t(pumps.action.correct)” દબાવો.\nસુધારો પસંદ કરો અને કારણ લખો.',
  },
  'payPartners.title': {
    en: 'Record a bank payment',
    hi: 'बैंक भुगतान दर्ज करें',
    gu: 'બેંક ચુકવણી નોંધો',
  },
  'payPartners.steps': {
    en: 'For AMC payouts, open “$t(nav.Payouts)”, tick the partners and tap “$t(payouts.markPaid)”.\nFor repairs, open “$t(nav.Statements)” under “$t(nav.Admin)”, choose the station and tap “$t(payouts.recordPayment)”.\nFill in “$t(payouts.reference)”, then tap “$t(payouts.confirmPayment)”.',
    hi: 'AMC कमीशन के लिए “$t(nav.Payouts)” खोलें, पार्टनर चुनें और “$t(payouts.markPaid)” दबाएँ।\nमरम्मत के लिए “$t(nav.Admin)” में “$t(nav.Statements)” खोलें, स्टेशन चुनें और “$t(payouts.recordPayment)” दबाएँ।\n“$t(payouts.reference)” भरें, फिर “$t(payouts.confirmPayment)” दबाएँ।',
    gu: 'AMC કમિશન માટે “$t(nav.Payouts)” ખોલો, પાર્ટનર પસંદ કરો અને “$t(payouts.markPaid)” દબાવો.\nરિપેરિંગ માટે “$t(nav.Admin)” માં “$t(nav.Statements)” ખોલો, સ્ટેશન પસંદ કરો અને “$t(payouts.recordPayment)” દબાવો.\n“$t(payouts.reference)” ભરો, પછી “$t(payouts.confirmPayment)” દબાવો.',
  },
} as const satisfies Messages;
